class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | number | false | undefined | Part[];

function render(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(render).join('');
  if (part === false || part === undefined) return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values stay text, unless they are templates themselves. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: strings }, ...parts.map(render)));

const style = new Markup(`
  :root { color-scheme: light dark; --accent: #0b62d6; --line: light-dark(#d5dbe5, #39424f); }
  * { box-sizing: border-box; }
  body { margin: 0; font: 16px/1.45 system-ui, sans-serif; background: light-dark(#f3f5f9, #10141a); }
  main { max-width: 34rem; margin: auto; padding: 24px 16px; }
  h1 { margin: 2px 0 16px; font-size: 1.5rem; }
  h2 { margin: 0; font-size: 1.05rem; }
  form, article { display: grid; gap: 12px; margin-bottom: 12px; padding: 16px; border: 1px solid var(--line);
    border-radius: 12px; background: light-dark(#fff, #1a202a); }
  label { display: grid; gap: 4px; font-size: .9rem; font-weight: 600; }
  input, select, button { width: 100%; min-height: 46px; padding: 0 12px; border: 1px solid var(--line);
    border-radius: 8px; font: 400 1rem system-ui, sans-serif; }
  button { border: 0; background: var(--accent); color: #fff; font-weight: 600; cursor: pointer; }
  button.plain { border: 1px solid var(--line); background: none; color: inherit; }
  p, pre { margin: 0; font: inherit; overflow-wrap: anywhere; }
  pre { white-space: pre-wrap; }
  small { color: light-dark(#525c6b, #a5afbd); }
`);

/** The frame of the pages that the stand-in services show. */
export const page = (service: string, title: string, body: Part) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${service}</title>
        <style>
          ${style}
        </style>
      </head>
      <body>
        <main>
          <small>${service}</small>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.text;
