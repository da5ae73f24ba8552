import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const nameOf = (generation) => `scroll-distance${generation ? `-${generation}` : ''}.db`;

export const keyValues = AsyncStorage;
export const openDatabase = (generation) => openDatabaseAsync(nameOf(generation));

/** A damaged file can leave its log behind when it is closed. */
export async function deleteDatabase(generation) {
  for (const suffix of ['-wal', '-shm', '']) {
    await deleteDatabaseAsync(nameOf(generation) + suffix).catch((error) => {
      if (!/Database '.*' not found/.test(error.message)) throw error;
    });
  }
}
