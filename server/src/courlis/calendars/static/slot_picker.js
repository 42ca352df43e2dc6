/** Changes the day and time zone without a page load, so that typed details stay in the form. */

const form = document.getElementById('booking-form');
const timezoneSelect = document.getElementById('timezone');
const submitButton = document.getElementById('submit-button');

let abortController = new AbortController();

function updateSubmitButton() {
  const selectedSlot = form.querySelector('[name="start"]:checked');
  submitButton.textContent = selectedSlot?.dataset.submitLabel ?? submitButton.dataset.defaultLabel;
  submitButton.disabled = false;
}

function replaceRegions(html) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const focusedElement = document.activeElement;
  for (const region of form.querySelectorAll('[data-region]')) {
    region.replaceChildren(...page.getElementById(region.id).childNodes);
  }
  // The server replaces a time zone that it does not know.
  timezoneSelect.value = form.elements.timezone.value;
  if (!focusedElement.isConnected) {
    (document.getElementById(focusedElement.id) ?? document.getElementById('month')).focus();
  }
  updateSubmitButton();
}

async function loadPicker(url) {
  abortController.abort();
  abortController = new AbortController();
  const { signal } = abortController;
  form.ariaBusy = 'true';
  try {
    const response = await fetch(url, { signal });
    replaceRegions(await response.text());
    form.ariaBusy = 'false';
  } catch {
    if (!signal.aborted) {
      location.assign(url);
    }
  }
}

function loadSelectedTimezone() {
  const query = { date: form.elements.date.value, timezone: timezoneSelect.value };
  return loadPicker(`?${new URLSearchParams(query)}`);
}

function selectBrowserTimezone() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (timezoneSelect.hasAttribute('data-is-default') && timeZone !== timezoneSelect.value) {
    if (![...timezoneSelect.options].some(({ value }) => value === timeZone)) {
      timezoneSelect.add(new Option(timeZone, timeZone));
    }
    timezoneSelect.value = timeZone;
    loadSelectedTimezone();
  }
}

form.addEventListener('click', (event) => {
  const link = event.target.closest('#month a');
  if (link) {
    event.preventDefault();
    loadPicker(link.href);
  }
});
form.addEventListener('change', updateSubmitButton);
form.addEventListener('submit', () => (submitButton.disabled = true));
timezoneSelect.addEventListener('change', loadSelectedTimezone);
window.addEventListener('pageshow', updateSubmitButton);
selectBrowserTimezone();
