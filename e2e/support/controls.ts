const byRole = role => (scope, name) =>
  scope.getByRole(role, {name, exact: true});

export const button = byRole('button');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const tab = byRole('tab');

/** Presses a button of the open sheet. */
export const confirm = (page, name) =>
  button(page.getByRole('dialog'), name).click();
