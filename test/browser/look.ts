/** Runs in the page, and answers with a Sight. */
export function lookAtPage() {
  const scope = document.querySelector('[role=dialog]') ?? document.body;
  // A list reuses its rows, so their order in the document is not their order on the screen.
  const topOf = element =>
    (element.style.position === 'absolute' && parseFloat(element.style.top)) || 0;
  const within = element =>
    element.ariaHidden === 'true'
      ? []
      : [element, ...[...element.children].sort((a, b) => topOf(a) - topOf(b)).flatMap(within)];
  const shown = within(scope).filter(element =>
    element.checkVisibility({ visibilityProperty: true }),
  );
  const all = selector => shown.filter(element => element.matches(selector));
  return {
    texts: all('[dir=auto]:not(input, textarea)').map(text => text.textContent),
    labels: all('[aria-label]').map(element => element.ariaLabel),
    chosen: all('[aria-checked=true]').map(element => element.ariaLabel),
    values: Object.fromEntries(all('input, textarea').map(field => [field.ariaLabel, field.value])),
    notifications: window.notifications.map(({ title, body }) => `${title}: ${body}`),
  };
}

/** Runs in the page. Keeps each real notification that the browser reports as shown. */
export function watchNotifications() {
  window.notifications = [];
  window.notificationsUnderWay = 0;
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.notificationsUnderWay += 1;
      this.addEventListener('show', () => {
        window.notificationsUnderWay -= 1;
        window.notifications.push(this);
      });
    }
  };
}
