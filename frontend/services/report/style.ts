import { verdictSchema } from '@thrift/core';
import { colors } from '@/constants/theme';
import type { Markup } from './markup';

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 36 };

const verdictRules = verdictSchema.options.map(
  (verdict) => `.${verdict} { color: ${colors[verdict]}; background: ${colors[`${verdict}-soft`]}; }`,
);

/** No height is relative to the page, since iOS then adds a blank one. */
export const REPORT_STYLE: Markup = {
  source: `
    @page { size: ${PAGE.width}pt ${PAGE.height}pt; margin: ${PAGE.margin}pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 13px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
    header { display: flex; gap: 20px; margin: 10px 0 16px; }
    header div { flex: 1; }
    img { width: 200px; height: 200px; object-fit: contain; border-radius: 16px; background: ${colors.input}; }
    h1 { font-size: 21px; line-height: 1.2; margin-bottom: 8px; }
    h2 { font-size: 13px; margin: 16px 0 4px; }
    section, footer, .estimate { break-inside: avoid; }
    table { width: 100%; border-collapse: collapse; }
    th, td { padding: 4px 12px 4px 0; border-top: 1px solid ${colors.rule}; text-align: left; vertical-align: top; }
    th { width: 110px; font-weight: normal; color: ${colors.muted}; }
    .fixed { width: 90px; white-space: nowrap; }
    a { color: ${colors.primary}; }
    .estimate { display: flex; justify-content: space-between; align-items: center; gap: 16px; padding: 16px 20px;
      border-radius: 16px; color: ${colors.surface}; background: ${colors.primary}; }
    .median { font-size: 34px; line-height: 1.2; font-weight: bold; }
    .verdict { padding: 8px 20px; border-radius: 24px; font-size: 19px; font-weight: bold; white-space: nowrap; }
    ${verdictRules.join('\n')}
    .note { font-size: 11px; color: ${colors.muted}; }
    footer { margin-top: 18px; }`,
};
