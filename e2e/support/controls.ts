export const button = (within, name) =>
  within.getByRole('button', {name, exact: true});

/** Presses a button of the open sheet. */
export const confirm = (page, name) =>
  button(page.getByRole('dialog'), name).click();
