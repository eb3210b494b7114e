import { Option } from 'commander';

export const data = () => new Option('--data <dir>', "the business's data folder");
