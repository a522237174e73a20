export { BackupScreen as Backup } from './BackupScreen';
