import { escapeHtml } from '@pahiya/core/html';
import { sumInr } from '@pahiya/core/money';
import { isPaper } from '@pahiya/core/reminders';
import { formatPlate, vehicleName } from '@pahiya/core/vehicles';
import { isEstimated, jobNames, kilometresOf } from '../../libs/service/visitWords';
import { HISTORY_STYLES } from './historyStyles';

const MISSING = '—';

/** An element around markup. `name` may carry a class, as in 'td.cost'. Falsy parts are left out. */
function wrap(name, ...parts) {
  const [tag, style] = name.split('.');
  return `<${tag}${style ? ` class="${style}"` : ''}>${parts.flat().filter(Boolean).join('')}</${tag}>`;
}

/** An element around text. Every word on the page goes through here. */
const say = (name, text) => wrap(name, escapeHtml(text ?? MISSING));

function heading({ vehicle }, { t }) {
  const facts = [vehicle.variant, vehicle.year, t(`fuelTypes.${vehicle.fuelType}`)].filter(Boolean).join(' · ');
  const names = wrap('div', say('p.label', t('history.title')), say('h1', vehicleName(vehicle)), say('p.quiet', facts));
  return wrap('header', names, vehicle.plate && say('p.plate', formatPlate(vehicle.plate)));
}

function summary({ odometer, services, withCosts }, { t, format }) {
  const figure = (key, value) => wrap('div', say('dt', t(key)), say('dd', value));
  return wrap(
    'dl',
    odometer.reading && figure('fields.odometer', format.distance(odometer.km, 0)),
    figure('history.visits', format.number(services.length)),
    figure('history.last', format.fullDate(services[0].date)),
    withCosts && figure('history.total', format.inr(sumInr(services, ({ costInr }) => costInr))),
  );
}

function outlook({ reminders }, { t, format, words }) {
  function list(key, items, whenOf) {
    const rows = items.map((item) => wrap('tr', say('td', words.name(item)), say('td.when', whenOf(item))));
    return rows.length > 0 && wrap('section', say('h2', t(key)), wrap('table', rows));
  }
  const papers = reminders.filter(({ type }) => isPaper(type));
  const jobs = reminders.filter(({ type }) => !isPaper(type));
  return wrap(
    'div.lists',
    list('papers.title', papers, words.validity),
    list('visit.coming', jobs, (item) => words.targets(item, format.fullDate)),
  );
}

function visits({ services, withCosts, withNotes }, { t, format }) {
  const columns = ['date', 'odometer', 'jobs', 'workshop', ...(withCosts ? ['cost'] : [])];
  const titles = columns.map((column) => say(`th.${column}`, t(`fields.${column}`)));
  const rows = services.map((service) =>
    wrap(
      'tr',
      say('td.date', format.fullDate(service.date)),
      say('td.odometer', kilometresOf(t, format, service)),
      wrap('td', say('b', jobNames(t, service)), withNotes && service.notes && say('p.notes', service.notes)),
      say('td.workshop', service.workshop),
      withCosts && say('td.cost', format.inr(service.costInr)),
    ),
  );
  return say('h2', t('history.visits')) + wrap('table', wrap('thead', wrap('tr', titles)), wrap('tbody', rows));
}

const footnotes = ({ services, today }, { t, format }) =>
  wrap(
    'footer',
    services.some(isEstimated) && say('p', t('history.estimates')),
    say('p', t('history.source', { date: format.fullDate(today) })),
  );

/** A vehicle's service history for printing: its `html`, and a `name` that is safe for a file. */
export function historyDocument(history, wording) {
  const { vehicle, today } = history;
  const name = `service-history-${vehicle.plate ?? vehicle.model}-${today}`.replace(/\W+/g, '-');
  const head = [
    '<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">',
    say('title', `${wording.t('service:history.title')} · ${vehicleName(vehicle)}`),
    wrap('style', HISTORY_STYLES),
  ];
  const body = [heading, summary, outlook, visits, footnotes].map((part) => part(history, wording));
  return {
    name,
    html: `<!doctype html><html lang="${wording.language}">${wrap('head', head)}${wrap('body', body)}</html>`,
  };
}
