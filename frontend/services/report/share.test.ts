import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deleteScansAndReports } from '@/services/data-deletion';
import { shrinkToJpeg } from '@/services/photos/resize';
import { aScanWithPhoto } from '@/test/device';
import { shareReport } from './share';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/services/photos/resize', () => ({ shrinkToJpeg: jest.fn() }));

function cacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

const printed = () => printToFileAsync.mock.lastCall[0];
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => {
  shareAsync.mockReset();
  printToFileAsync.mockImplementation(async () => ({ uri: cacheFile('printed.pdf', '%PDF') }));
  shrinkToJpeg.mockImplementation(async () => ({ uri: cacheFile('small.jpg', 'jpeg'), base64: 'c21hbGw=' }));
});

it('prints a page of fixed size with a small embedded photo, and shares the file as a PDF', async () => {
  const scan = aScanWithPhoto({ title: "Levi's 501 / Pokémon" });
  await shareReport(scan);

  expect(shrinkToJpeg).toHaveBeenLastCalledWith(
    expect.stringContaining(scan.photoUris[0]),
    600,
    expect.anything(),
  );
  expect(printed()).toMatchObject({ width: 612, height: 792, margins: { top: 36, bottom: 36 } });
  expect(printed().html).toContain('src="data:image/jpeg;base64,c21hbGw="');
  expect(printed().html).not.toContain('file:');
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect([sharedFile().name, await sharedFile().text()]).toEqual(['levis-501-pokemon-report.pdf', '%PDF']);
});

it.each(['../../..', 'ウォークマン'])('gives the title %s a plain file name', async (title) => {
  await shareReport(aScanWithPhoto({ title }));
  expect(sharedFile().uri).toMatch(/\/reports\/report\.pdf$/);
});

it('keeps only the last report, and none after Delete all scans', async () => {
  await shareReport(aScanWithPhoto({ title: 'First' }));
  await shareReport(aScanWithPhoto({ title: 'Second' }));
  expect(new Directory(Paths.cache, 'reports').list().map((file) => file.name)).toEqual([
    'second-report.pdf',
  ]);
  expect(new File(Paths.cache, 'small.jpg').exists).toBe(false);

  await deleteScansAndReports();
  expect(sharedFile().exists).toBe(false);
});

it('shares a report without the photo when that cannot be read', async () => {
  shrinkToJpeg.mockRejectedValue(new Error('Not an image'));
  await shareReport(aScanWithPhoto());
  expect(printed().html).not.toContain('<img');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('rejects, sharing nothing, when printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('Disk full'));
  await expect(shareReport(aScanWithPhoto())).rejects.toThrow('Disk full');
  expect(shareAsync).not.toHaveBeenCalled();
});
