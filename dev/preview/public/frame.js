const POLL_INTERVAL_MS = 1500;
const VISIBLE_CODE_COUNT = 3;

const phone = document.getElementById('phone');
const codeList = document.getElementById('codes');
const loginList = document.getElementById('logins');

async function fetchJson(path, options) {
  const response = await fetch(window.previewSettings.apiUrl + path, options);
  if (!response.ok) {
    throw new Error(`${path} returned status ${response.status}`);
  }
  return response.json();
}

function fillTemplate(templateId, values) {
  const item = document.getElementById(templateId).content.firstElementChild.cloneNode(true);
  for (const element of item.querySelectorAll('[data-field]')) {
    element.textContent = values[element.dataset.field];
  }
  return item;
}

async function signIn(login) {
  const { accessToken, refreshToken } = await fetchJson('/dev/sessions', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(login.phone ? { phone: login.phone } : { email: login.email }),
  });
  phone.contentWindow.location.hash = new URLSearchParams({ accessToken, refreshToken });
  phone.contentWindow.location.reload();
}

function createLoginItem(login) {
  const contact = [login.phone, login.email, login.language].filter(Boolean).join(' · ');
  const item = fillTemplate('login-template', { ...login, contact });
  item.querySelector('button').addEventListener('click', () => signIn(login));
  return item;
}

async function updateLists() {
  if (!loginList.hasChildNodes()) {
    loginList.append(...(await fetchJson('/dev/logins')).map(createLoginItem));
  }
  const codes = (await fetchJson('/dev/auth-codes')).slice(0, VISIBLE_CODE_COUNT);
  const items = codes.map(code => fillTemplate('code-template', code));
  // Replacing an unchanged list would clear the text that the developer has selected.
  if (!items[0]?.isEqualNode(codeList.firstChild)) {
    codeList.replaceChildren(...items);
  }
}

async function pollApi() {
  const errorMessage = document.getElementById('api-error');
  try {
    await updateLists();
    errorMessage.hidden = true;
  } catch {
    errorMessage.hidden = false;
  }
  setTimeout(pollApi, POLL_INTERVAL_MS);
}

document.getElementById('theme').addEventListener('change', event => {
  document.documentElement.style.colorScheme = event.target.value;
});
document.getElementById('width').addEventListener('change', event => {
  phone.style.width = `${event.target.value}px`;
});
pollApi();
