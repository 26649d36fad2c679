import { addDays, indiaDay } from '@pahiya/core/dates';
import express from 'express';
import { devPage } from './pages/devPage.js';

const inDays = (days) => addDays(indiaDay(new Date()), days);

const ANSWERS = {
  car: () => ({
    maker: 'MARUTI SUZUKI INDIA LTD',
    model: 'SWIFT VXI',
    fuel: 'PETROL',
    vehicleClass: 'Motor Car(LMV)',
    manufactured: '3/2019',
    papers: { insurance: inDays(200), puc: inDays(40) },
  }),
  bike: () => ({
    maker: 'TVS MOTOR COMPANY LTD',
    model: 'TVS JUPITER ZX BSVI',
    fuel: 'PETROL',
    registered: '12-Mar-2022',
  }),
  auto: () => ({
    maker: 'BAJAJ AUTO LTD',
    model: 'RE COMPACT CNG BSVI',
    fuel: 'PETROL/CNG',
    vehicleClass: 'Three Wheeler (Passenger)',
    manufactured: '2021-06',
    papers: { fitness: inDays(120), permit: inDays(500) },
  }),
  unknown: () => null,
  down: () => Promise.reject(new Error('The stand-in provider is down')),
};

/** Takes the place of the registration provider. Set `lookup.answer` to a key of ANSWERS; `lookup.wait` delays it. */
export default function createRegistration() {
  const lookup = { answer: 'car', wait: null };

  const choice = (answer) =>
    `<li>${answer === lookup.answer ? `<b>${answer}</b>` : `<a href="?answer=${answer}">${answer}</a>`}</li>`;
  const pages = express.Router().get('/lookup', (req, res) => {
    if (Object.hasOwn(ANSWERS, req.query.answer)) lookup.answer = req.query.answer;
    res.send(
      devPage(
        'Plate lookup',
        `<p>Choose the answer for every plate.</p><ul>${Object.keys(ANSWERS).map(choice).join('')}</ul>`,
      ),
    );
  });

  async function lookUp() {
    await lookup.wait;
    return ANSWERS[lookup.answer]();
  }
  return { adapters: { registration: { lookUp } }, controls: { lookup }, pages };
}
