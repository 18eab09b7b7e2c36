export * from './endpoints';
export { ApiError, toApiError, type FailureCode } from './errors';
export { ANALYSIS_TIMEOUT_MS } from './http';
export { forgetSession, onRegistration } from './session';
