/** Lower-cases `text` and removes accents, so that "Schiotz" matches "Schiøtz". */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/ø/g, 'o');
}
