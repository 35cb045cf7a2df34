import escapeHtml from 'escape-html';
import type { MailMessage } from './Mailer';

type Block =
  | { type: 'heading' | 'paragraph' | 'code' | 'footnote'; text: string }
  | { type: 'button'; text: string; url: string };

/** The app's light theme. Mail clients need inline styles and rarely load web fonts. */
const COLORS = {
  ground: '#EFEEE9',
  card: '#FBFAF7',
  sunk: '#E4E3DD',
  ink: '#141412',
  softInk: '#5A5A55',
};
const SERIF = 'Fraunces,Georgia,serif';
const SANS_SERIF = "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

const STYLES = {
  page: `margin:0;padding:32px 16px;background:${COLORS.ground};color:${COLORS.ink}`,
  column: 'max-width:480px;margin:0 auto;overflow-wrap:anywhere',
  wordmark: `margin:0 8px 16px;font:600 24px/1.2 ${SERIF}`,
  card: `padding:32px 24px 16px;border-radius:20px;background:${COLORS.card}`,
  heading: `margin:0 0 16px;font:600 32px/1.15 ${SERIF}`,
  paragraph: `margin:0 0 16px;font:16px/1.5 ${SANS_SERIF}`,
  code: `margin:0 0 16px;padding:16px 8px;border-radius:12px;background:${COLORS.sunk};font:600 28px/1.3 ${SANS_SERIF};letter-spacing:2px;text-align:center`,
  button: `display:block;margin:24px 0;padding:14px 24px;border-radius:12px;background:${COLORS.ink};color:${COLORS.card};font:600 16px/1.3 ${SANS_SERIF};text-align:center;text-decoration:none`,
  footnote: `margin:0 0 16px;color:${COLORS.softInk};font:13px/1.5 ${SANS_SERIF}`,
};

function renderHtmlBlock(block: Block): string {
  const text = escapeHtml(block.text);
  if (block.type === 'button') {
    return `<a href="${escapeHtml(block.url)}" style="${STYLES.button}">${text}</a>`;
  }
  const tag = block.type === 'heading' ? 'h1' : 'p';
  return `<${tag} style="${STYLES[block.type]}">${text}</${tag}>`;
}

function renderTextBlock(block: Block): string {
  return block.type === 'button' ? `${block.text}: ${block.url}` : block.text;
}

/** Renders the plain and HTML parts from the same blocks. All text is escaped here. */
export function renderMail(to: string, subject: string, blocks: readonly Block[]): MailMessage {
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.page}">
<div style="${STYLES.column}">
<p style="${STYLES.wordmark}">Waystamp</p>
<div style="${STYLES.card}">
${blocks.map(renderHtmlBlock).join('\n')}
</div>
</div>
</body>
</html>`;
  return { to, subject, text: blocks.map(renderTextBlock).join('\n\n'), html };
}
