export * from './endpoints';
export { ApiError, toApiError, type FailureCode } from './errors';
export { forgetSession, onRegistration } from './session';
