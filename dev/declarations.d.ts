declare module '*/webpack.config' {
  import type {Configuration} from 'webpack';

  export default function configure(
    environment: object,
    options: Pick<Configuration, 'mode'>,
  ): Configuration;
}
