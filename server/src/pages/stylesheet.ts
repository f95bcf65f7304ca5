import { palette as c } from '@/core/palette';

export const STYLESHEET = `
@font-face { font-family: Inter; src: url(Inter-Regular.woff2); font-display: swap; }
@font-face { font-family: Inter; src: url(Inter-SemiBold.woff2); font-weight: 600; font-display: swap; }
* { box-sizing: border-box; margin: 0; }
body { background: ${c.page}; color: ${c.text}; font: 1rem/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; max-width: 920px; margin: auto; padding: 16px; }
main.narrow { max-width: 460px; padding-top: 8vh; }
h1, h2, strong, legend, .label { font-weight: 600; }
h1 { font-size: 1.5rem; line-height: 1.25; }
h2 { font-size: 1.125rem; }
a { color: ${c.deep}; }
.card, form, fieldset { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; align-content: start; }
.card { background: ${c.card}; border-radius: 12px; padding: 16px; box-shadow: 0 2px 4px rgb(0 0 0 / 10%); }
.hint { color: ${c.secondary}; font-size: .875rem; }
.typed { white-space: pre-wrap; }
.label { display: grid; gap: 6px; font-size: .875rem; }
input { width: 100%; min-height: 48px; padding: 12px; border: 1px solid ${c.neutral}; border-radius: 8px; font: 400 1rem Inter, system-ui, sans-serif; }
button, .button { display: grid; place-content: center; width: 100%; min-height: 48px; padding: 8px 12px; border: 0; border-radius: 8px; background: ${c.deep}; color: ${c.card}; font: 600 1rem Inter, system-ui, sans-serif; text-align: center; text-decoration: none; cursor: pointer; }
button:active, .button:active { opacity: .65; }
.secondary { background: ${c.tint}; color: ${c.deep}; }
.danger { background: ${c.dangerText}; }
.notice { padding: 10px 12px; border-radius: 8px; background: ${c.warningTint}; color: ${c.warningText}; font-size: .875rem; font-weight: 600; }
.notice.error { background: ${c.dangerTint}; color: ${c.dangerText}; }
.notice.success { background: ${c.successTint}; color: ${c.successText}; }
.business { display: flex; flex-wrap: wrap; align-items: center; gap: 12px 16px; border-top: 6px solid ${c.primary}; }
.business img { max-width: 160px; max-height: 72px; }
.business div { flex: 1 1 180px; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr)); gap: 12px; }
.amount { font-size: 1.75rem; font-weight: 600; line-height: 1.1; }
fieldset { min-width: 0; padding: 0; border: 0; }
legend { margin-bottom: 6px; padding: 0; font-size: .875rem; }
.choices { display: flex; flex-wrap: wrap; gap: 6px; }
.choices label { display: flex; flex: 1 1 30%; align-items: center; gap: 6px; min-width: fit-content; min-height: 48px; padding: 4px 8px; border-radius: 8px; background: ${c.neutralTint}; font-size: .875rem; cursor: pointer; }
.choices label:has(:checked) { background: ${c.tint}; box-shadow: inset 0 0 0 2px ${c.deep}; }
.choices input { flex: none; width: 18px; min-height: 18px; accent-color: ${c.deep}; }
.choices:not(:has([value=custom]:checked)) + .custom { display: none; }
dl { display: grid; grid-template-columns: auto auto; justify-content: space-between; gap: 4px 16px; }
dd { text-align: end; }
.gallery { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(120px, 22%), 1fr)); gap: 16px 12px; }
.gallery img { display: block; width: 100%; height: auto; aspect-ratio: 1; object-fit: contain; border-radius: 8px; background: ${c.neutralTint}; }
/* Browsers fetch lazy images thousands of pixels ahead, but not those of a figure that is not yet laid out. */
figure { content-visibility: auto; contain-intrinsic-height: auto 14rem; }
figure a:focus-visible img { outline: 3px solid ${c.deep}; outline-offset: -3px; }
figcaption { margin-top: 4px; font-size: .875rem; }
.stamp { color: ${c.secondary}; font-size: .75rem; }
.check { margin-top: 4px; padding-top: 4px; border-top: 1px solid ${c.hairline}; font-size: .6875rem; }
`;
