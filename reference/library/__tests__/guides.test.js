import { SOIL_INDICATORS } from '@sedgeline/domain/calc/soil/catalog.js';
import { listTemplates } from '@sedgeline/domain/forms/registry.js';
import { uniq } from 'es-toolkit';
import { GUIDE_CONTENT } from '../guideContent.js';
import { loadGuide } from '../guides.js';
import { createReaderPage } from '../readerPage.js';

const { pages } = GUIDE_CONTENT;
const topics = pages.flatMap((page) => page.sections.map((section) => `${page.id}#${section.anchor}`));

function listUnresolvedTopics(linkedTopics) {
  return linkedTopics.filter((topic) => !topics.includes(topic));
}

function collectHelpTopics(value) {
  if (typeof value !== 'object' || value === null) return [];
  const nestedTopics = Object.values(value).flatMap(collectHelpTopics);
  return value.helpTopic ? [value.helpTopic, ...nestedTopics] : nestedTopics;
}

describe('topics', () => {
  it.each(listTemplates())('resolves every help topic of $templateVersion', (template) => {
    const helpTopics = collectHelpTopics([template, template.listWorksheets({})]);

    expect(helpTopics).not.toEqual([]);
    expect(listUnresolvedTopics(helpTopics)).toEqual([]);
  });

  it('has a passage for every hydric soil indicator', () => {
    expect(listUnresolvedTopics(SOIL_INDICATORS.map(({ code }) => `hydric-soils#${code}`))).toEqual([]);
  });

  it('has the passages that the soil editor opens', () => {
    const anchors = ['munsell', 'depleted-matrix', 'gleyed-matrix', 'contrast', 'texture', 'percent-cover'];

    expect(listUnresolvedTopics(anchors.map((anchor) => `soil-color#${anchor}`))).toEqual([]);
  });

  it('links only to passages of the library', () => {
    const targets = pages.flatMap((page) =>
      [...page.html.matchAll(/(?:href|src)="([^"]*)"/g)].map((match) => match[1]),
    );

    expect(targets).not.toEqual([]);
    expect(listUnresolvedTopics(targets)).toEqual([]);
  });

  it('uses each topic once', () => {
    expect(uniq(topics)).toEqual(topics);
  });
});

describe('content', () => {
  it.each(pages)('says that $id is a digest', ({ html }) => {
    expect(html).toContain('A digest of');
  });

  it.each(pages)('leaves no missing value or raw Markdown in $id', ({ html }) => {
    expect(html).not.toMatch(/undefined|\bnull\b|NaN|\[object|\*\*|\]\(/);
  });

  it('calculates the example results that its text explains', async () => {
    const { html } = await loadGuide('vegetation');

    expect(html).toContain('4 of the 5 dominants');
    expect(html).toContain('340 ÷ 140 = 2.43');
  });
});

describe('createReaderPage', () => {
  const GUIDE = { html: '<section id="F3"></section>', styleSheet: '' };
  const OPTIONS = { colors: { background: '#0E1512' }, isDark: true, fontScale: 1.5, anchor: 'F3' };

  it('forbids network requests', () => {
    expect(createReaderPage(GUIDE, OPTIONS)).toContain("default-src 'none'");
  });

  it('follows the theme and the text size', () => {
    expect(createReaderPage(GUIDE, OPTIONS)).toContain('font-size: 24px; color-scheme: dark; --background: #0E1512;');
  });

  it('keeps an anchor from ending its script', () => {
    const page = createReaderPage(GUIDE, { ...OPTIONS, anchor: '"</script>' });

    expect(page).toContain('showSection("%22%3C%2Fscript%3E")');
  });
});
