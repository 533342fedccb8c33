/* reference/library/readerPage.js sets the root font size, and a variable for each color of theme.js. */
* {
  box-sizing: border-box;
}
html {
  -webkit-text-size-adjust: none;
}
body {
  max-width: 720px;
  margin: 0 auto;
  padding: 16px 16px 48px;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.5 Manrope,
    sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: break-word;
}
h1,
h2,
h3 {
  margin: 0 0 0.5rem;
  line-height: 1.3;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.25rem;
  color: var(--primary);
}
h3 {
  font-size: 1.0625rem;
}
p,
ul,
ol,
.table,
.chips,
.cover-charts {
  margin: 0 0 0.75rem;
}
ul,
ol {
  padding-left: 1.4rem;
}
li + li {
  margin-top: 0.375rem;
}
a {
  color: var(--primary);
  font-weight: 700;
  text-underline-offset: 0.2em;
}
figure {
  margin: 0;
}
figcaption {
  margin-top: 2px;
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.25;
  text-align: center;
}
.source,
aside {
  color: var(--textSecondary);
  font-size: 0.85rem;
}
.section {
  margin-top: 1.75rem;
  scroll-margin-top: 16px;
}
.section > :last-child {
  margin-bottom: 0;
}
.entry,
.table,
.links {
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.entry {
  margin-top: 0.75rem;
  padding: 14px 16px;
}
.entry.current {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}
.table {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  line-height: 1.35;
}
th,
td {
  padding: 9px 6px;
  text-align: left;
  vertical-align: top;
}
th:first-child,
td:first-child {
  padding-left: 12px;
}
th:last-child,
td:last-child {
  padding-right: 12px;
}
th {
  background: var(--surfaceVariant);
  color: var(--textSecondary);
  font-size: 0.8125rem;
  vertical-align: bottom;
}
td {
  border-top: 1px solid var(--border);
}
.number {
  font-variant-numeric: tabular-nums;
}
.code {
  font-weight: 700;
  white-space: nowrap;
}
.highlighted {
  color: var(--secondary);
  font-weight: 700;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.tag {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--surfaceVariant);
  color: var(--textSecondary);
  font-size: 0.8125rem;
  font-weight: 700;
}
.tag.strong {
  background: var(--primaryContainer);
  color: var(--primary);
}
.links {
  padding: 0;
  list-style: none;
  overflow: hidden;
}
.links li + li {
  margin: 0;
  border-top: 1px solid var(--border);
}
.links a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 48px;
  padding: 6px 16px;
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}
.links a:active {
  background: var(--surfaceVariant);
}
.links a::after {
  content: '›';
  color: var(--textSecondary);
  font-size: 1.25rem;
}
.links small {
  display: block;
  color: var(--textSecondary);
  font-size: 0.8125rem;
}
.chips {
  display: grid;
  grid-template-columns: repeat(var(--column-count), 1fr);
  gap: 8px 6px;
  max-width: 440px;
}
.chip span {
  display: block;
  height: 44px;
  border: 1px solid var(--border);
  border-radius: 8px;
}
.chip.dimmed figcaption {
  color: var(--textSecondary);
  font-weight: 500;
}
.cover-charts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(96px, 1fr));
  gap: 12px;
}
/* Dark on light in both themes: light marks on a dark ground look larger than they are. */
.cover-charts svg {
  display: block;
  width: 100%;
  border: 1px solid var(--outline);
  background: white;
  fill: black;
}
