import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const eta = new Eta({ views: fileURLToPath(new URL('./templates/', import.meta.url)), cache: true });

/** `<%= %>` escapes, so people's text stays text. */
export const renderPage = (template: string, data: object): string => eta.render(template, data);
