import {openAsync} from '@op-engineering/op-sqlite';

import {openSqlRepository} from 'data/sqlite';
import type {Storage} from 'services/storage';

export function createStorage(urlParameters: URLSearchParams): Storage {
  return {
    async openRepository() {
      const repository = await openSqlRepository(
        await openAsync({name: 'rallybook.sqlite'}),
      );
      const sampleVariant = urlParameters.get('sample');
      if (sampleVariant !== null) {
        const {addSampleSeason} = await import('../../sample/sampleSeason');
        await addSampleSeason(repository, sampleVariant);
      }
      return repository;
    },
    copyDatabaseFile: () => Promise.reject(new Error('Not implemented')),
  };
}
