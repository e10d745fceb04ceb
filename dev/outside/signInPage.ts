export const SIGN_IN_PAGE = `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Dev ID</title><link rel="icon" href="data:,">
<style>
  body { margin: 0; padding: 2rem 1rem; background: #eef2f6; color: #111827; font: 16px/1.5 system-ui, sans-serif }
  form { display: grid; gap: 0.75rem; max-width: 22rem; margin: auto; padding: 1.5rem; border-radius: 14px; background: #fff }
  h1, p { margin: 0 }
  label { display: grid; gap: 0.25rem; font-weight: 600 }
  input, button { min-width: 0; min-height: 44px; padding: 0 0.75rem; border: 1px solid #6b7280; border-radius: 10px;
    background: #fff; color: inherit; font: 16px system-ui, sans-serif }
  button[value="continue"] { border-color: #1d4ed8; background: #1d4ed8; color: #fff }
</style></head><body><main><form method="post">
  <h1>Dev ID</h1>
  <p>A local sign-in provider for trying Elevenfold. Each address is a person of its own, with no password.</p>
  <label>E-mail address <input name="email" type="email" value="social@elevenfold.test" required></label>
  <button name="choice" value="continue">Sign in</button>
  <button name="choice" value="cancel" formnovalidate>Cancel</button>
</form></main></body></html>`;
