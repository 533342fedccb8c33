import { fireEvent, render, screen } from '@testing-library/react-native';
import HtmlView from '../HtmlView.js';
import PdfView from '../PdfView.js';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-pdf', () => 'Pdf');

describe('HtmlView', () => {
  it('passes the page as a string, with no base address', () => {
    render(<HtmlView html="<p>Muck</p>" />);

    expect(screen.root.props.source).toEqual({ html: '<p>Muck</p>' });
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
  ])('answers a request for %s with %s', (url, expectedAnswer) => {
    render(<HtmlView html="" />);

    expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
  });

  it('reports the text of a message from the page', () => {
    const onMessage = jest.fn();
    render(<HtmlView html="" onMessage={onMessage} />);

    screen.root.props.onMessage({ nativeEvent: { data: 'hydric-soils#F3' } });

    expect(onMessage).toHaveBeenCalledWith('hydric-soils#F3');
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])('mounts a new web view after %s', (eventName) => {
    render(<HtmlView html="" />);
    const firstView = screen.root;

    fireEvent(firstView, eventName);

    expect(Object.is(screen.root, firstView)).toBe(false);
  });
});

describe('PdfView', () => {
  it('fits the file to the width of the screen', () => {
    render(<PdfView uri="file:///form.pdf" />);

    expect(screen.root.props).toMatchObject({ source: { uri: 'file:///form.pdf' }, fitPolicy: 0 });
  });

  it('reports the page number and count', () => {
    const onPageChange = jest.fn();
    render(<PdfView uri="file:///form.pdf" onPageChange={onPageChange} />);

    fireEvent(screen.root, 'pageChanged', 2, 5);

    expect(onPageChange).toHaveBeenCalledWith({ pageNumber: 2, pageCount: 5 });
  });
});
