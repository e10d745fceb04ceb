import type { Api } from '../http/api';
import { PRIVACY, TERMS, type Policy } from './policies';

const STYLE = `
  body { margin: 0; background: #f8f5fb; color: #111827; font: 16px/1.6 system-ui, sans-serif }
  header { background: linear-gradient(#4b1d6b, #2b0540); color: #fff }
  h1, main { max-width: 42rem; margin: 0 auto; padding: 1.25rem 1rem }
  h2 { margin-bottom: 0; color: #2b0540; font-size: 1.15rem }`;

const render = ({ title, sections }: Policy) => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLE}</style></head><body><header><h1>${title}</h1></header><main>
${Object.entries(sections)
  .map(([heading, text]) => `<h2>${heading}</h2><p>${text}</p>`)
  .join('\n')}
</main></body></html>`;

export function policyRoutes(api: Api): void {
  for (const [url, policy] of Object.entries({ '/privacy': PRIVACY, '/terms': TERMS }))
    api.get(url, { config: { public: true }, schema: { summary: policy.title } }, (_, reply) =>
      reply.type('text/html; charset=utf-8').send(render(policy)),
    );
}
