const FRAME_ID = 'report';

/** The frame stays until the next report, because some browsers print after `print()` has returned. */
export function discardReports(): void {
  document.getElementById(FRAME_ID)?.remove();
}

export function discardCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** Opens the browser's print dialog, whose "Save as PDF" names the file after the page's title. */
export async function deliverPdf(html: string, _fileName: string): Promise<void> {
  discardReports();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
