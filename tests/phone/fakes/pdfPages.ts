// The report's web view, whose drawing is tested in a browser. One whose script fails calls nothing back.
import { phone } from './phone';

export const webView = phone.state(() => ({ props: null }));

export function preloadReports() {}

export const loadPdfPages = async () => (props) => void (webView.props = props);
