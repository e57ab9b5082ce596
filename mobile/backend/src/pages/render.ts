import { fileURLToPath } from 'node:url';
import { formatSpan, WINDOWS } from '@quadhop/contract';
import { Eta } from 'eta';

const eta = new Eta({ views: fileURLToPath(new URL('./templates/', import.meta.url)), cache: true });

/** Every page can state a deadline in words, as `it.spans.openOrder`. */
const spans = Object.fromEntries(Object.entries(WINDOWS).map(([name, span]) => [name, formatSpan(span)]));

/** `<%= %>` escapes, so people's text stays text. */
export const renderPage = (template: string, data: object): string =>
  eta.render(template, { spans, ...data });
