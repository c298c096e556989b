import type { traffic as english } from '../en/traffic';
import type { Translation } from '../translation';

export const traffic: Translation<typeof english> = {
  title: 'Trafic',
  subtitle: '{{company}} · fuseau {{timeZone}}',
  visitors_one: '{{count, number}} visiteur',
  visitors_many: '{{count, number}} de visiteurs',
  visitors_other: '{{count, number}} visiteurs',
  pageViews_one: '{{count, number}} page vue',
  pageViews_many: '{{count, number}} de pages vues',
  pageViews_other: '{{count, number}} pages vues',
  scope: { label: 'Périmètre du trafic', wholeSite: 'Tout le site' },
  live: {
    title: 'Visiteurs en ligne',
    staleTitle: 'Visiteurs au dernier relevé',
    badge: 'Direct',
    updated: 'Mis à jour {{age}}',
    today: '{{visitors, number}} aujourd’hui',
  },
  period: {
    label: 'Période',
    week: '7\u00a0j',
    month: '30\u00a0j',
    totals: '{{visitors}} et {{pageViews}} en {{dayCount}}\u00a0jours',
  },
  chart: { label: 'Visiteurs par jour', todayShort: 'auj.', notReported: 'Aucune donnée' },
  pages: { title: 'Pages les plus vues', views: 'Vues', empty: 'Aucune page n’a été transmise pour cette période.' },
  empty: {
    title: 'Aucun trafic pour l’instant',
    wholeSite:
      'Les visites s’affichent dès que le portail web les transmet. Demandez à votre administrateur de connecter le site.',
    department:
      'Le portail web n’a transmis aucune visite pour ce service. Choisissez «\u00a0Tout le site\u00a0» ou contactez votre administrateur.',
  },
  caption: {
    none: 'Visiteurs et pages les plus vues',
    live_one: '{{count, number}} visiteur sur le site',
    live_many: '{{count, number}} de visiteurs sur le site',
    live_other: '{{count, number}} visiteurs sur le site',
    stale_one: '{{count, number}} visiteur {{age}}',
    stale_many: '{{count, number}} de visiteurs {{age}}',
    stale_other: '{{count, number}} visiteurs {{age}}',
  },
};
