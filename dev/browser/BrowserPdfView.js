import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices.js';

/** PdfView for the preview: the browser's own viewer, over a file of the fake file system. */
export default function BrowserPdfView({ uri, backgroundColor }) {
  const { fileSystem } = useServices();
  const { data: objectUrl } = useQuery({
    queryKey: ['pdfObjectUrl', uri],
    queryFn: async () => URL.createObjectURL(new Blob([await fileSystem.readBytes(uri)], { type: 'application/pdf' })),
    gcTime: Infinity,
  });

  return <iframe title="PDF" src={objectUrl} style={{ flex: 1, border: 0, backgroundColor }} />;
}
