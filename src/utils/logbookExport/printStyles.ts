import { LINE_HEIGHT_MM, ROW_HEIGHT_MM } from './printPages';

// iOS ignores @page margins, so each page has padding instead.
export const PRINT_STYLES = `
@page { size: A4 landscape; margin: 0; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #0E1A2B; font: 6.5pt/${LINE_HEIGHT_MM}mm Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none; }
section { padding: 10mm 7mm 0; }
section + section { page-break-before: always; }
header, footer { display: flex; justify-content: space-between; align-items: baseline; gap: 6mm; font-size: 8pt; white-space: nowrap; }
header { height: 9mm; }
h1 { flex: 1; margin: 0; font-size: 13pt; line-height: 6mm; overflow: hidden; text-overflow: ellipsis; }
h1 span { margin-left: 3mm; font-weight: normal; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th, td { padding: 0 0.3mm; border: 0.4pt solid #AAB4C2; text-align: center; }
thead th { height: 6.5mm; background: #E9EDF2; font-size: 5.5pt; line-height: 2.2mm; }
thead tr + tr th { font-weight: normal; }
tbody tr { height: ${ROW_HEIGHT_MM}mm; }
td div { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; overflow-wrap: anywhere; }
.remarks { padding: 0 1mm; text-align: left; overflow-wrap: anywhere; }
.continued td { border-bottom-style: dotted; }
.continued + tr td { border-top: 0; }
tfoot tr { height: 5.5mm; background: #F3F5F8; }
tfoot th { padding-right: 2mm; font-weight: inherit; text-align: right; }
tfoot tr:last-child { background: #FFF1D2; font-weight: bold; }
.narrow { font-size: 5.5pt; line-height: 2.2mm; -webkit-line-clamp: 3; }
p { margin: 1.5mm 0 0; color: #566477; }
footer { justify-content: flex-end; margin-top: 8mm; }
.signature { display: inline-block; width: 70mm; margin-left: 2mm; border-bottom: 0.6pt solid; }
`;
