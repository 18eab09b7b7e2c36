// Scores the estimator on real sales: as shipped, or with --hold-out, each source by a fit to the others.
import { createEstimator } from '../src/analysis/estimate/estimator.ts';
import { loadCatalog } from '../src/knowledge/catalog.ts';
import { readArguments } from './prices/arguments.ts';
import { fitCalibration, observe } from './prices/fit.ts';
import { groupBy } from './prices/listings.ts';
import { score, type Outcome } from './prices/score.ts';

const { sales, isEveryday, holdOut } = readArguments('eval:prices');
const catalog = loadCatalog();
const observations = holdOut ? observe(sales.filter(isEveryday), catalog) : [];

const outcomes = [...groupBy(sales, ({ source }) => source)].flatMap(([source, own]) => {
  const others = observations.filter(({ sale }) => sale.source !== source);
  const estimate = createEstimator(catalog, others.length > 0 ? fitCalibration(others) : undefined);
  return own.map((sale) => ({ sale, estimate: estimate(sale) }));
});

function report(title: string, keyOf: (outcome: Outcome) => string): void {
  const percent = (share: number): string => `${Math.round(share * 100)}%`;
  console.log(
    `\n| ${title} | Sales | RMSLE | Category median's | Within 2× | Range holds | High ÷ low | Medium or better |`,
  );
  console.log(`|${'---|'.repeat(8)}`);
  for (const [key, group] of [...groupBy(outcomes, keyOf)].sort(([a], [b]) => a.localeCompare(b))) {
    const { sales: count, rmsle, baseline, within2x, rangeHolds, highOverLow } = score(group);
    const sure = group.filter(({ estimate }) => estimate.confidence !== 'low').length;
    const cells = [rmsle.toFixed(3), baseline.toFixed(3), percent(within2x), percent(rangeHolds)];
    console.log(`| ${[key, count, ...cells, highOverLow.toFixed(1), percent(sure / count)].join(' | ')} |`);
  }
}

const marketOf = ({ sale }: Outcome): string => (isEveryday(sale) ? 'everyday' : 'niche');

report('Overall', () => 'all');
report('Market', marketOf);
report('Confidence', (outcome) => `${marketOf(outcome)}, ${outcome.estimate.confidence}`);
report('Category', (outcome) => `${marketOf(outcome)}, ${outcome.sale.category}`);
report('Source', ({ sale }) => sale.source);
report('Source and confidence', ({ sale, estimate }) => `${sale.source}, ${estimate.confidence}`);
