// These functions run in the page, so they cannot refer to anything outside themselves.

/** Lists the visible controls that lack a role or a label, or are smaller than 44 points. */
export function findAccessibilityProblems() {
  const MIN_TARGET_SIZE = 44;
  const problems = [];
  for (const control of document.querySelectorAll('button, input, textarea, [tabindex="0"]')) {
    const { width, height } = control.getBoundingClientRect();
    const isFocusTrap =
      control.getAttribute('role') === 'none' || control.getAttribute('role') === 'presentation';
    if (width === 0 || height === 0 || isFocusTrap || control.closest('[aria-hidden="true"]'))
      continue;

    const label = control.getAttribute('aria-label') ?? control.textContent;
    const hasRole = control.matches('button, input, textarea, [role]');
    if (!label) problems.push(`no label: ${control.outerHTML.slice(0, 120)}`);
    if (!hasRole) problems.push(`no role: ${label}`);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      problems.push(`${Math.round(width)} by ${Math.round(height)}: ${label}`);
    }
  }
  return problems;
}

/** Lists the visible texts that do not fit their box. */
export function findTruncatedTexts() {
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      (element) => element.checkVisibility() && getComputedStyle(element).overflow !== 'visible',
    )
    .filter(
      (element) =>
        element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 4,
    )
    .map((element) => element.textContent);
}
