export const devPage = (title, body) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${title} · Pahiya development</title>
<style>
  body { font: 16px/1.5 system-ui; max-width: 32rem; margin: 2rem auto; padding: 0 1rem; background: #f6f4ef }
  ul { padding: 0; list-style: none }
  li { margin: 0.5rem 0; padding: 0.75rem 1rem; border-radius: 14px; background: #fff }
  strong { font-size: 24px; margin-right: 0.5rem }
</style>
<h1>${title}</h1>
${body}
</html>`;
