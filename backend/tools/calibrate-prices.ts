// Measures the price guide's weights and spreads on real sales, and saves those few figures.
import { writeFileSync } from 'node:fs';
import { CALIBRATION_FILE } from '../src/analysis/estimate/calibration.ts';
import { loadCatalog } from '../src/knowledge/catalog.ts';
import { salesFromArguments } from './prices/arguments.ts';
import { fitCalibration, observe } from './prices/fit.ts';

const sales = salesFromArguments('calibrate');
const json = JSON.stringify(fitCalibration(observe(sales, loadCatalog())), null, 2);
writeFileSync(CALIBRATION_FILE, `${json}\n`);
console.log(`${json}\nFitted to ${sales.length} sales and saved in ${CALIBRATION_FILE}`);
