const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export interface Markup {
  readonly source: string;
}

type Part = string | Markup | Markup[] | null | false;

function render(part: Part | undefined): string {
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (mark) => ENTITIES[mark] ?? mark);
  if (Array.isArray(part)) return part.map(render).join('');
  return part ? part.source : '';
}

/** A template in which every string is escaped. Only another template goes in as it is. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: literals.map((literal, index) => literal + render(parts[index])).join('') };
}
