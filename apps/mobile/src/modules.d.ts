// The package types only its index, which would bundle its circles and pies too.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}

// Metro serves the file, and gives its address.
declare module '*.wasm' {
  const url: string;
  export default url;
}
