/** The item of a browser's local storage that signs the app in. */
export function storedSession(token: string | null) {
  const value = JSON.stringify({state: {token}, version: 0});
  return {name: 'turnout.session', value};
}
