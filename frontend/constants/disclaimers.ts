export const ESTIMATE_DISCLAIMER =
  'Prices are estimates in US dollars, not guaranteed sale prices. Fees and shipping assume a seller in the US.';

export const AFFILIATION_DISCLAIMER =
  'This app is not affiliated with eBay, Mercari, Poshmark, Etsy or any other brand or marketplace it mentions.';
