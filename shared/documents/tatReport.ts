import type { TatQuery, TatReport } from '../contract/reports';
import { bandLabel, TARGET_DAYS } from '../reports/tat';
import { type DocumentContent, facts, heading, paragraph } from './content';
import { formatsOf, type Issue } from './formats';
import type { ReportBlock } from './reportHtml';
import { commonWords, contentOf, NOTHING } from './words';

const en = {
  title: 'Turnaround time (TAT) report',
  from: 'Decided from',
  to: 'Decided to',
  allProducts: 'All products',
  results: 'Results',
  count: 'Applications decided',
  average: 'Average turnaround',
  median: 'Median turnaround',
  within: `Decided within ${TARGET_DAYS} days`,
  days: (days: string) => `${days} days`,
  spread: 'Applications by turnaround',
  method:
    'Turnaround runs from the first submission to the final approval or rejection, in days of 24 hours. ' +
    'Time spent in Returned counts. Each band includes its upper end.',
};

const es: typeof en = {
  title: 'Informe de tiempo de respuesta (TAT)',
  from: 'Resueltas desde',
  to: 'Resueltas hasta',
  allProducts: 'Todos los productos',
  results: 'Resultados',
  count: 'Solicitudes resueltas',
  average: 'Tiempo promedio',
  median: 'Mediana',
  within: `Resueltas en ${TARGET_DAYS} días o menos`,
  days: (days) => `${days} días`,
  spread: 'Solicitudes por tiempo de respuesta',
  method:
    'El tiempo va del primer envío a la aprobación final o al rechazo, en días de 24 horas. ' +
    'Cuenta el tiempo en que la solicitud estuvo devuelta. Cada tramo incluye su límite superior.',
};

const wording = { en, es };

export function tatReportContent(scope: TatQuery, report: TatReport, issue: Issue): DocumentContent<ReportBlock> {
  const words = { ...commonWords[issue.language], ...wording[issue.language] };
  const show = formatsOf(issue);
  const days = (value: number | null): string => (value === null ? NOTHING : words.days(show.days(value)));
  const tallest = Math.max(1, ...report.spread.map((band) => band.count));
  const bars = report.spread.map((band) => ({
    label: bandLabel(band, issue.language),
    length: band.count / tallest,
    value: show.number(band.count),
  }));
  return contentOf<ReportBlock>(issue, words.title, [
    facts([
      [words.from, show.date(scope.from)],
      [words.to, show.date(scope.to)],
      [words.product, scope.product ? words.products[scope.product] : words.allProducts],
    ]),
    heading(words.results),
    facts([
      [words.count, show.number(report.count)],
      [words.average, days(report.average_days)],
      [words.median, days(report.median_days)],
      [words.within, report.within_5_days_pct === null ? NOTHING : show.percent(report.within_5_days_pct)],
    ]),
    heading(words.spread),
    { type: 'bars', bars },
    paragraph(words.method),
  ]);
}
