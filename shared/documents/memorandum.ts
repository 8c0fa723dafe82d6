import { applicationLabels } from '../applications/labels';
import { assess, type Assessment } from '../applications/assessment';
import type { ApplicationDetail, Step } from '../contract/applications';
import { type Block, type DocumentContent, facts, heading, paragraph, type Table } from './content';
import { formatsOf, type Issue } from './formats';
import { collateralTable, termsFacts } from './parts';
import { commonWords, contentOf, NOTHING } from './words';

const en = {
  title: 'Credit memorandum',
  request: 'Request',
  status: 'Status',
  statuses: applicationLabels.en.statuses,
  levels: 'Approval levels done',
  officer: 'Loan officer',
  turnaround: 'Turnaround in days',
  borrower: 'Borrower',
  name: 'Name',
  customerTypes: { individual: 'Individual', business: 'Business' },
  sector: 'Sector',
  grade: 'Risk grade (1–10)',
  purpose: 'Purpose',
  capacity: 'Income and exposure',
  income: 'Monthly income',
  incomeShare: 'Installment as a share of income',
  exposure: 'Existing exposure',
  exposureAfter: 'Exposure with this credit',
  arrears: 'Arrears on active loans',
  collateral: 'Collateral',
  noCollateral: 'No collateral is offered.',
  cover: (percent: string) => `The collateral covers ${percent} of the amount.`,
  trail: 'Approval trail',
  trailColumns: { when: 'When', step: 'Step', who: 'Who', comment: 'Comment' },
  steps: {
    submit: 'Submitted',
    approve: 'Approved',
    reject: 'Rejected',
    return: 'Returned',
    withdraw: 'Withdrawn',
    disburse: 'Disbursed',
  },
  level: (level: number) => `level ${level}`,
};

const es: typeof en = {
  title: 'Memorando de crédito',
  request: 'Solicitud',
  status: 'Estado',
  statuses: applicationLabels.es.statuses,
  levels: 'Niveles de aprobación cumplidos',
  officer: 'Oficial de crédito',
  turnaround: 'Tiempo de respuesta en días',
  borrower: 'Prestatario',
  name: 'Nombre',
  customerTypes: { individual: 'Persona', business: 'Empresa' },
  sector: 'Sector',
  grade: 'Grado de riesgo (1–10)',
  purpose: 'Destino',
  capacity: 'Ingresos y exposición',
  income: 'Ingreso mensual',
  incomeShare: 'Cuota sobre el ingreso',
  exposure: 'Exposición actual',
  exposureAfter: 'Exposición con este crédito',
  arrears: 'Atrasos en préstamos activos',
  collateral: 'Garantías',
  noCollateral: 'No se ofrecen garantías.',
  cover: (percent) => `Las garantías cubren el ${percent} del importe.`,
  trail: 'Historial de aprobación',
  trailColumns: { when: 'Fecha', step: 'Paso', who: 'Persona', comment: 'Comentario' },
  steps: {
    submit: 'Enviada',
    approve: 'Aprobada',
    reject: 'Rechazada',
    return: 'Devuelta',
    withdraw: 'Retirada',
    disburse: 'Desembolsada',
  },
  level: (level) => `nivel ${level}`,
};

const wording = { en, es };

function partiesSection(application: ApplicationDetail, issue: Issue): Block[] {
  const words = { ...commonWords[issue.language], ...wording[issue.language] };
  const { customer, tat_days } = application;
  return [
    heading(words.request),
    facts([
      [words.application, application.number],
      [words.status, words.statuses[application.status]],
      [words.levels, `${application.levels_done}/${application.required_levels}`],
      [words.officer, application.owner_name],
      [words.turnaround, tat_days === null ? null : formatsOf(issue).days(tat_days)],
    ]),
    heading(words.borrower),
    facts([
      [words.name, customer.name],
      [words.customerNumber, customer.number],
      [words.nationalId, customer.national_id],
      [words.type, words.customerTypes[customer.type]],
      [words.sector, customer.sector],
      [words.grade, String(customer.risk_grade ?? NOTHING)],
    ]),
  ];
}

function capacitySection(application: ApplicationDetail, assessment: Assessment, issue: Issue): Block[] {
  const words = wording[issue.language];
  const show = formatsOf(issue);
  const income = application.customer.monthly_income;
  const { income_share_pct, exposure_now, exposure_after } = assessment;
  return [
    heading(words.capacity),
    facts([
      [words.income, income === null ? NOTHING : show.money(income)],
      [words.incomeShare, income_share_pct === null ? NOTHING : show.percent(income_share_pct)],
      [words.exposure, show.money(exposure_now)],
      [words.exposureAfter, exposure_after && show.money(exposure_after)],
      [words.arrears, show.money(application.customer_arrears)],
    ]),
  ];
}

function collateralSection({ collateral }: ApplicationDetail, assessment: Assessment, issue: Issue): Block[] {
  const words = wording[issue.language];
  if (collateral.length === 0) return [heading(words.collateral), paragraph(words.noCollateral)];
  const cover = assessment.collateral_cover_pct;
  return [
    heading(words.collateral),
    collateralTable(collateral, issue),
    ...(cover === null ? [] : [paragraph(words.cover(formatsOf(issue).percent(cover)))]),
  ];
}

function trailTable(steps: Step[], issue: Issue): Table {
  const words = wording[issue.language];
  const show = formatsOf(issue);
  const { when, step, who, comment } = words.trailColumns;
  return {
    type: 'table',
    columns: [
      { title: when, share: 21 },
      { title: step, share: 20 },
      { title: who, share: 21 },
      { title: comment, share: 38 },
    ],
    rows: steps.map(({ at, action, level, actor_name, comment }) => [
      show.time(at),
      level > 0 ? `${words.steps[action]}, ${words.level(level)}` : words.steps[action],
      actor_name,
      comment,
    ]),
  };
}

/** The lender's internal record of a request and its approval. */
export function memorandumContent(application: ApplicationDetail, issue: Issue): DocumentContent {
  const words = wording[issue.language];
  const assessment = assess(application);
  return contentOf(issue, words.title, [
    ...partiesSection(application, issue),
    heading(words.purpose),
    paragraph(application.purpose.trim() || NOTHING),
    heading(commonWords[issue.language].terms),
    termsFacts(application, issue),
    ...capacitySection(application, assessment, issue),
    ...collateralSection(application, assessment, issue),
    heading(words.trail),
    trailTable(application.steps, issue),
  ]);
}
