import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  title: 'Documentos',
  needsConnection: 'Para generar un documento se necesita conexión',
  kinds: {
    memorandum: 'Memorando de crédito',
    offer_letter: 'Carta de oferta',
    demand_notice: 'Carta de aviso',
    tat_report: 'Informe TAT',
  },
  statuses: { generating: 'Generando…', ready: 'Listo', failed: 'Falló' },
  generate: {
    memorandum: 'Generar memorando',
    offer_letter: 'Generar carta de oferta',
    demand_notice: 'Generar carta',
  },
  empty: {
    customer: 'Aún no hay documentos. Se generan desde una solicitud o un aviso.',
    application: 'Aún no hay documentos.',
    draft: 'Aún no hay documentos. El memorando se puede generar después de enviar la solicitud.',
  },
  letter: {
    empty: 'Aún no hay carta. Detalla las cuotas vencidas al día en que se genera.',
    unavailable: 'Las cartas anteriores no están disponibles sin conexión.',
    waitingToSync: 'Primero debe sincronizarse este aviso',
  },
  viewer: {
    title: 'Documento',
    pages: 'Páginas del documento',
    share: 'Compartir',
    download: 'Descargar',
    generating: 'Se abrirá aquí cuando esté listo.',
    notGenerated: 'No se pudo generar este documento',
    failed: 'No se pudo abrir este documento',
    notKept: 'No se pudo guardar en este dispositivo, así que no se abrirá sin conexión.',
    noViewer: 'Expo Go no tiene visor de PDF',
    noViewerText: 'Toque Compartir para abrir el documento en otra aplicación.',
  },
};
