import { copyFilePath } from '@pahiya/core/papers';
import { pdfOf } from '../../dev/demo/documents.js';

export const POLICY = pdfOf(['Motor insurance policy', 'SECRET policy holder']);

/** The supertest request that uploads a copy's file, under a name and type that say nothing true. */
export const uploadCopy = (person, type, { id }, bytes = POLICY) =>
  person.post(copyFilePath(type, id)).attach('file', bytes, { filename: 'page.html', contentType: 'text/html' });

/** One record of each type that the glovebox has, by type. The copies have their files. */
export async function addPapers(person, vehicleId, number = 'SECRET number') {
  const paper = await person.add('paper', { vehicleId, number });
  const licence = await person.add('licence', { number });
  const addCopy = async (type, links) =>
    (await uploadCopy(person, type, await person.add(type, links)).expect(201)).body;
  return {
    paper,
    licence,
    paperCopy: await addCopy('paperCopy', { vehicleId, paperId: paper.id }),
    licenceCopy: await addCopy('licenceCopy', { licenceId: licence.id }),
  };
}
