export { compareCharts, type Difference } from './compare';
export { renderReport, type ReportContext } from './report';
