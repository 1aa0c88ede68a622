.kind-health {
  color: var(--rubric);
}
.kind-repose {
  color: #000000;
}

.filter-bar {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  align-items: end;
  gap: 8px;
  padding: 12px 16px 16px;
}
.filter-bar :is(input, select) {
  padding-inline: 8px;
  font-size: 0.9375rem;
}

.request-card {
  display: grid;
  gap: 10px;
  padding-block: 14px 10px;
}
.request-card h3 {
  display: flex;
  align-items: center;
  gap: 4px;
}
.request-card > .section-header:last-child {
  padding-top: 8px;
  border-top: 1px solid var(--divider);
}
.request-note {
  padding: 10px 14px;
  border-radius: var(--field-radius);
  background: var(--surface-variant);
  white-space: pre-line;
}

.name-list {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 6px;
  font: 1.1875rem/1.5 var(--serif);
}
.name-list li:not(:last-child)::after {
  content: ',';
}

.slip-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(290px, 1fr));
  gap: 16px;
}

.slip {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 120mm;
  padding: 3mm 6mm;
  border: 4px double;
  border-radius: 8px;
  background: var(--surface);
  break-inside: avoid;
}
.slip h2 {
  font-size: 17pt;
}
.slip ol {
  margin-top: 1.5mm;
  flex: 1;
  width: 100%;
  font: 500 18pt/1.2 var(--serif);
}
.slip li {
  padding: 0.1mm 0 0.1mm 5mm;
  text-indent: -5mm;
  border-bottom: 0.5pt solid var(--divider);
}
.slip p {
  padding-top: 1.5mm;
  font-size: 10pt;
  text-align: center;
}

.reading-list {
  text-align: center;
}
.reading-list :is(.cross, .ornament) {
  margin: 4px auto;
}
.reading-list h2 {
  font-size: 1.5rem;
}
.reading-list h3 {
  margin: 20px 0 8px;
  padding-bottom: 6px;
  border-bottom: 1px solid var(--divider);
  text-align: left;
  break-after: avoid;
}
.reading-list ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
  gap: 2px 16px;
  font: 500 16pt/1.35 var(--serif);
  text-align: left;
}
.reading-list li {
  padding-left: 5mm;
  text-indent: -5mm;
  break-inside: avoid;
}

/* Two rows of slips fit on both A4 and US Letter. */
@page {
  margin: 10mm;
}

@media print {
  .slip-grid {
    grid-template-columns: 1fr 1fr;
    gap: 5mm;
  }
  .reading-list {
    padding: 0;
    border: 0;
    box-shadow: none;
  }
  .reading-list + .reading-list {
    break-before: page;
  }
}
