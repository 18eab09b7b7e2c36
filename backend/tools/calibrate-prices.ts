// Measures the price guide's weights and spreads on real sales, and saves those few figures.
import { writeFileSync } from 'node:fs';
import { CALIBRATION_FILE } from '../src/analysis/estimate/calibration.ts';
import { loadCatalog } from '../src/knowledge/catalog.ts';
import { readArguments } from './prices/arguments.ts';
import { fitCalibration, observe } from './prices/fit.ts';

const { sales, isEveryday } = readArguments('calibrate');
const everyday = sales.filter(isEveryday);
const json = JSON.stringify(fitCalibration(observe(everyday, loadCatalog())), null, 2);
writeFileSync(CALIBRATION_FILE, `${json}\n`);
console.log(`${json}\nFitted to ${everyday.length} sales and saved in ${CALIBRATION_FILE}`);
