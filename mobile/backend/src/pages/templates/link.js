// Keeps a link's page current. It swaps only the parts marked data-live, so what is being typed stays.
const EVERY_MS = 5000;
const PATIENCE_MS = 15000;

const form = document.getElementById('answer');
const button = form.querySelector('button');
const problem = document.getElementById('problem');
const stale = document.getElementById('stale');
let asked = 0;
let shown = 0;

async function load(options) {
  const turn = ++asked;
  const signal = AbortSignal.timeout(PATIENCE_MS);
  const response = await fetch(`${location.pathname}?again`, { ...options, signal });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (response.status === 404) close(page);
  if (!page.getElementById(form.id)) throw new Error(response.statusText);
  if (turn > shown) {
    shown = turn;
    show(page);
  }
  return page;
}

function show(page) {
  document.title = page.title;
  form.hidden = page.getElementById(form.id).hidden;
  stale.hidden = true;
  for (const part of document.querySelectorAll('[data-live]')) {
    const fresh = page.getElementById(part.id);
    if (part.isEqualNode(fresh)) continue;
    part.hidden = fresh.hidden;
    part.replaceChildren(...fresh.childNodes);
  }
}

function close(page) {
  clearInterval(timer);
  document.title = page.title;
  document.body.replaceWith(page.body);
}

function refresh() {
  if (!document.hidden) load().catch(() => (stale.hidden = false));
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  button.disabled = true;
  problem.textContent = await load({ method: 'POST', body: new URLSearchParams(new FormData(form)) }).then(
    (page) => page.getElementById(problem.id).textContent,
    () => 'That was not sent. Check your connection and try again.',
  );
  problem.hidden = !problem.textContent;
  button.disabled = false;
});

const timer = setInterval(refresh, EVERY_MS);
document.addEventListener('visibilitychange', refresh);
refresh();
