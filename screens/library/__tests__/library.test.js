import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

// Stands in for a build with agency data. The fake PdfView does not parse the file, so any file will do.
jest.mock('../../../assets/generated/documents/pdfDocuments.js', () => ({
  PDF_DOCUMENTS: [
    { id: 'agency-errata', title: 'Errata', category: 'agency', summary: 'PDF', assetModule: __filename },
  ],
}));

const SEARCH_LABEL = 'Search guides and plants';

const app = setUpScreenTest();

async function openLibraryOffline() {
  await app.signIn();
  app.phone.controls.network.setOnline(false);
  await pressControl('Library', 'tab');
}

const findHtmlView = () => screen.findByTestId('html-view');

describe('guides', () => {
  beforeEach(openLibraryOffline);

  it('acceptance check 10: opens a document offline', async () => {
    await pressControl(/Hydric soil indicators/);

    expect(await findHtmlView()).toHaveProp('html', expect.stringContaining('F3 Depleted Matrix'));
  });

  it('acceptance check 10: searches offline and opens the passage', async () => {
    await enterText(SEARCH_LABEL, 'gleyed');

    const [firstResult] = await screen.findAllByRole('button', { name: /gleyed/i });
    fireEvent.press(firstResult);

    expect(await findHtmlView()).toHaveProp('html', expect.stringContaining('showSection("gleyed-matrix")'));
  });

  it('says what to try when nothing matches', async () => {
    await enterText(SEARCH_LABEL, 'zzqqxx');

    expect(await screen.findByText(/Nothing matches/)).toBeOnTheScreen();
  });

  it('jumps to a section from the contents', async () => {
    await pressControl(/Hydric soil indicators/);

    await pressControl('Contents');
    await pressControl('S5 Sandy Redox');

    expect(await findHtmlView()).toHaveProp('injectedScript', expect.stringContaining('showSection("S5")'));
  });

  it('follows a link to another guide', async () => {
    await pressControl(/Hydric soil indicators/);

    fireEvent(await findHtmlView(), 'message', 'soil-color#contrast');

    expect(await screen.findByRole('heading', { name: 'Soil color and texture' })).toBeOnTheScreen();
  });
});

describe('help on a form', () => {
  beforeEach(async () => {
    await app.seed(async (store) => addDatasheet(store, await addSamplePoint(store, await addProject(store))));
    await app.signIn();
    await pressControl(/Cedar Run Solar/);
    await pressControl('List', 'tab');
    await pressControl(/^SP-1/);
  });

  it('opens the matching passage', async () => {
    await pressControl('Help: NWI classification');

    expect(await findHtmlView()).toHaveProp('html', expect.stringContaining('showSection("codes")'));
  });

  it('returns to the field with its text', async () => {
    await enterText('NWI classification', 'PFO1C');
    await pressControl('Help: NWI classification');
    await findHtmlView();

    await pressControl('Back');

    expect(await screen.findByDisplayValue('PFO1C')).toBeOnTheScreen();
  });
});

describe('plants', () => {
  it("rates a plant for the latest project's region", async () => {
    await app.seed((store) => addProject(store, { region: 'MW', state: 'IA' }));
    await openLibraryOffline();

    await enterText(SEARCH_LABEL, 'balsam fir');
    await pressControl(/Abies balsamea/);

    expect(await screen.findByText(/Facultative wetland \(FACW\) in MW/)).toBeOnTheScreen();
  });

  it('lists the plants of the chosen region', async () => {
    await openLibraryOffline();
    await pressControl(/Plant indicator statuses/);

    await pressControl('Corps region');
    await pressControl('Arid West', 'radio');

    expect(await screen.findByText('Abies amabilis')).toBeOnTheScreen();
  });

  it('filters the list by status', async () => {
    await openLibraryOffline();
    await pressControl(/Plant indicator statuses/);

    await pressControl('OBL', 'checkbox');

    expect(await screen.findByText('Acorus americanus')).toBeOnTheScreen();
    expect(screen.queryByText('Abies balsamea')).not.toBeOnTheScreen();
  });
});

describe('PDFs', () => {
  beforeEach(async () => {
    await openLibraryOffline();
    await pressControl(/Errata/);
  });

  it('shows the page number', async () => {
    fireEvent(await screen.findByTestId('pdf-view'), 'pageChange', { pageNumber: 2, pageCount: 5 });

    expect(await screen.findByText('Page 2 of 5')).toBeOnTheScreen();
  });

  it('says so when the viewer fails', async () => {
    fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error('Load pdf failed'));

    expect(await screen.findByText(/This PDF could not be shown/)).toBeOnTheScreen();
  });

  it('shares the file under its title', async () => {
    await pressControl('Share');

    await waitFor(() => expect(app.phone.sharedFiles).toMatchObject([{ name: 'Errata.pdf' }]));
  });
});
