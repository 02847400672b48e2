const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&lt;': '<',
  '&gt;': '>',
  '&amp;': '&',
  '&nbsp;': ' ',
  '&quot;': '"',
};

/** Rewrites the Markdown and HTML that the app would show literally. */
export function cleanReply(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n|<br ?\/?>/gi, '\n')
    .replace(/<(b|strong)>(.+?)<\/\1>/gi, '**$2**')
    .replace(/<(i|em|u|p|code)>(.+?)<\/\1>/gi, '$2')
    .replace(/&\w+;/g, entity => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .replace(/^(?:```\w*|-{3,}|\*{3,})$\n?|`/gm, '')
    .replace(
      /^#{1,6} +(.+?)(?: +#+)?$/gm,
      (_, heading: string) => `**${heading.replaceAll('**', '')}**`,
    )
    .replace(/(?<![\w*])(\*{3}|__)(\p{L}[^*_\n]*)\1(?![\w*])/gu, '**$2**')
    .replace(/^( *)\* /gm, '$1- ')
    .replace(
      /(?<![\w*)])([*_])([\p{L}\p{N}](?:[^*_\n]*[^*_\s])?)\1(?![\w*(])/gu,
      '$2',
    )
    .trim();
}
