import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, type ReactNode, type UIEvent } from 'react';
import type { PdfViewProps } from '../../../src/platform/platform';
import { SERVER_URL } from '../serverClient';
import type { ReadFile } from './browserDevice';

GlobalWorkerOptions.workerSrc = `${SERVER_URL}/pdf.worker.mjs`;

const PIXELS_PER_POINT = 2;

async function appendPages(pdf: PDFDocumentProxy, container: HTMLElement): Promise<void> {
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const scale = (PIXELS_PER_POINT * window.innerWidth) / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const canvasContext = canvas.getContext('2d');
    if (!canvasContext) throw new Error('The canvas has no 2D context');
    await page.render({ canvasContext, viewport }).promise;
    container.append(canvas);
  }
}

export function PdfJsView({
  uri,
  onPageChange,
  onError,
  readFile,
}: PdfViewProps & { readFile: ReadFile }): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const task = getDocument({ data: readFile(uri) ?? new Uint8Array() });
    container.ariaBusy = 'true';
    task.promise
      .then((pdf) => {
        onPageChange(1, pdf.numPages);
        return appendPages(pdf, container);
      })
      .catch(() => {
        if (!task.destroyed) onError();
      })
      .finally(() => {
        if (!task.destroyed) container.ariaBusy = 'false';
      });
    return () => {
      void task.destroy();
      container.replaceChildren();
    };
  }, [uri, onPageChange, onError, readFile]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, scrollHeight, clientHeight, childElementCount: pageCount } = currentTarget;
    const scrollRatio = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange(1 + Math.round(scrollRatio * (pageCount - 1)), pageCount);
  }

  return <div ref={containerRef} className="pdf-view" data-uri={uri} onScroll={handleScroll} />;
}
