export interface LiveClassServices {
  callService?: undefined;
}
