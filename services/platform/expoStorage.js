import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE = 'scroll-distance.db';

export const keyValues = AsyncStorage;
export const openDatabase = () => openDatabaseAsync(DATABASE);
export const deleteDatabase = () => deleteDatabaseAsync(DATABASE);
