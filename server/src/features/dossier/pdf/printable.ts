const OLD_CAPITAL_TO_LETTER = 0x30;
const EMOJI = /\p{Extended_Pictographic}\uFE0F|\p{Emoji_Presentation}|\u200D/gu;

// PDFKit measures the whole rest of a word for each line that it fills, which takes seconds for one long paste.
const LONGER_THAN_A_LINE = /[^ \n]{80}(?=[^ \n])/gu;

/** Replaces what users may type and the font lacks: both kinds of Georgian capitals, emoji and unusual spaces. */
export const printable = (text: string): string =>
  text
    .normalize()
    .replace(/[\u1C90-\u1CBF]/g, (capital) => capital.toLowerCase())
    .replace(/[\u10A0-\u10C5]/g, (capital) => String.fromCharCode(capital.charCodeAt(0) + OLD_CAPITAL_TO_LETTER))
    .replace(EMOJI, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n\u00A0]+/g, ' ')
    .replace(LONGER_THAN_A_LINE, '$& ');
