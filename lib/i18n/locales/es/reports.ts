import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  from: 'Desde',
  to: 'Hasta',
  product: 'Producto',
  allProducts: 'Todos los productos',
  tat: 'Tiempo de respuesta (TAT)',
  decided_one: 'solicitud resuelta',
  decided_other: 'solicitudes resueltas',
  average: 'Promedio',
  median: 'Mediana',
  within: 'Hasta {{days}} días',
  days: '{{days}} días',
  empty: 'No se aprobó ni rechazó nada en este período. Pruebe con otras fechas u otro producto.',
  export: 'Exportar PDF',
  fixDates: 'Corrija primero las fechas',
  pastExports: 'Exportaciones anteriores',
  noExports: 'Aún no hay exportaciones. Exportar PDF guarda este informe como documento.',
  older: 'Ver anteriores',
};
