import { CONDITION_LABELS } from '@thrift/core';
import { fullNameOf } from '../../knowledge/catalog.ts';
import { GROUPS } from '../../knowledge/groups.ts';
import type { MarketReading } from './blend.ts';
import type { Guide } from './guide.ts';
import type { RecognizedItem } from './recognize.ts';
import type { PriceEvidence } from './types.ts';

const list = new Intl.ListFormat('en-US');

function counted(count: number, noun: string): string[] {
  return count === 0 ? [] : [`${count} ${noun}${count === 1 ? '' : 's'}`];
}

function guideSentence({ type, brand, line }: RecognizedItem, { terms }: Guide): string {
  if (line && terms.line !== 0) return `Price guide: typical resale for ${fullNameOf(line)}.`;
  if (type && brand && terms.brand !== 0)
    return `Price guide: typical resale for ${brand.name} (${type.name}).`;
  if (type)
    return `Price guide: typical resale for this kind of item (${type.name}), not for a particular model.`;
  if (brand) return `Price guide: a rough figure for ${brand.name}, as the kind of item is unclear.`;
  return 'Price guide: only a rough figure for the category, as the item was not recognized.';
}

function adjustments(item: RecognizedItem, { terms }: Guide): string[] {
  const { condition, subject, lot } = item;
  const conditionName = `${CONDITION_LABELS[condition ?? 'good'].toLowerCase()} condition`;
  const effects: [string, number][] = [
    [subject?.name ?? '', terms.subject],
    ['its age', terms.era],
    ...item.priceWords
      .filter((word) => word.kind !== 'set')
      .map((word): [string, number] => [word.name, Math.log(word.factor)]),
    [lot?.count ? `${lot.count} pieces` : 'several pieces', terms.lot],
    [conditionName, condition === 'fair' || condition === 'poor' ? -1 : terms.newness],
  ];
  const sentence = (verb: string, sign: number): string[] => {
    const names = effects.filter(([, effect]) => effect * sign > 0).map(([name]) => name);
    return names.length > 0 ? [`${verb} for: ${list.format(names)}.`] : [];
  };
  return [...sentence('Raised', 1), ...sentence('Lowered', -1)];
}

function marketSentences(market: MarketReading | null, { search }: PriceEvidence): string[] {
  if (search?.status === 'failed') return ['The marketplace search failed, so no listings were used.'];
  if (!market)
    return [search?.status === 'ok' ? 'No matching listings were found.' : 'No live listings were checked.'];
  const found = list.format([...counted(market.sold, 'sale'), ...counted(market.asking, 'asking price')]);
  return [
    `Blended with ${found} for ${search?.widened ? 'similar' : 'matching'} items.`,
    ...(market.asking > 0 ? ['Asking prices are marked down, since items sell for less.'] : []),
    ...(market.scatters ? ['The listings disagree widely on the price.'] : []),
  ];
}

export function explainPrice(
  item: RecognizedItem,
  guide: Guide,
  market: MarketReading | null,
  evidence: PriceEvidence,
): string[] {
  const { silverCoin, hinges } = guide;
  return [
    guideSentence(item, guide),
    ...(silverCoin
      ? [`Coins of this date are ${silverCoin.silverPercent}% silver, so the price follows silver's.`]
      : []),
    ...adjustments(item, guide),
    ...marketSentences(market, evidence),
    ...(evidence.opinionUsd ? ["The vision model's opinion of the price was given a little weight."] : []),
    ...(hinges.length > 0 ? [`The value depends on ${hinges.join(', and on ')}.`] : []),
    ...(guide.mayBeFake ? [`${item.brand?.name} is often faked. This price is for a genuine one.`] : []),
    ...(evidence.doubtful ? ['The identification is uncertain, so the range is wider.'] : []),
  ];
}

export function suggestTips(item: RecognizedItem, guide: Guide): string[] {
  const family = item.group && GROUPS[item.group].family;
  const [hinge] = guide.hinges;
  const tips: [boolean, string][] = [
    [
      guide.mayBeFake,
      'Check the stitching, hardware and serial number before you pay: a fake cannot be resold.',
    ],
    [hinge !== undefined, `Check ${hinge}, then compare with eBay's sold listings.`],
    [item.group === null, 'Say what the item is in the title, such as "fleece jacket", and re-price.'],
    [
      guide.basis === 'type' && !item.brand && !item.unlistedBrand && family !== 'media',
      "Look for a label or maker's mark: the brand can change the price a lot.",
    ],
    [
      guide.basis === 'type' && (item.unlistedBrand !== null || family === 'media'),
      "The guide has no price for this very item, so check eBay's sold listings.",
    ],
    [guide.basis === 'brand' && family === 'tech', 'Add the model number to the title for a closer price.'],
    [family === 'tech' && guide.damage === 0, 'The price is for one that works, so test it if you can.'],
  ];
  return tips.filter(([applies]) => applies).map(([, tip]) => tip);
}
