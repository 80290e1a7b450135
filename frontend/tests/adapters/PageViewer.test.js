import { render, screen } from '@testing-library/react-native';

import { prepareDownloadFile } from '../../src/adapters/files';
import { PageViewer } from '../../src/adapters/PageViewer';
import { readLocalFile } from '../support/files';

const PAGES = [1, 2].map((number) => ({
  uri: prepareDownloadFile(`pages/${number}.jpg`).uri,
  label: `Page ${number}`,
}));

function renderWebViewProps() {
  render(<PageViewer pages={PAGES} />);
  return screen.getByTestId('web-view').props;
}

it('loads a local file that shows the pages in order', () => {
  const markup = readLocalFile(renderWebViewProps().source.uri).toString();

  expect(markup.match(/file:[^"]+/g)).toEqual(PAGES.map((page) => page.uri));
});

it('may read the directory of the pages, and runs no script', () => {
  expect(renderWebViewProps()).toMatchObject({
    allowFileAccess: true,
    allowingReadAccessToURL: expect.stringMatching(/\/downloads\/pages\/?$/),
    javaScriptEnabled: false,
  });
});
