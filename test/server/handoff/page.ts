/** Opens a link as a browser with scripts off does, or with `answer`, submits its form. */
export async function visit(url: string, answer?: Record<string, string>) {
  const response = await fetch(url, answer && { method: 'POST', body: new URLSearchParams(answer) });
  const html = await response.text();
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    html,
    text: html.replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' '),
    headline: /<h1>(.*?)<\/h1>/.exec(html)?.[1],
    code: /"Your code ([\d ]+)"/.exec(html)?.[1].replaceAll(' ', '') ?? null,
    answerable: /<form(?![^>]* hidden)/.test(html),
  };
}
