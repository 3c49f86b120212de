export default {
  headers: {
    plate: 'Numer rejestracyjny, Nr rejestracyjny, Nr rej., Rejestracja, Tablica rejestracyjna',
    plate_country: 'Kraj rejestracji',
    class: 'Rodzaj pojazdu, Kategoria pojazdu, Typ pojazdu',
    euro_standard: `Norma Euro, Norma emisji, Norma emisji spalin, Norma spalin, Klasa Euro, Klasa emisji, Poziom emisji`,
    fuel: 'Paliwo, Rodzaj paliwa',
    engine_fuel: 'Paliwo silnika spalinowego',
    gross_weight_t: 'Dopuszczalna masa całkowita, Masa całkowita, DMC, DMC zespołu',
    first_registered_on:
      'Data pierwszej rejestracji, Pierwsza rejestracja, Data I rejestracji, Data 1. rejestracji',
  },
  fallbackHeaders: {
    plate_country: 'Kraj',
    class: 'Rodzaj, Kategoria',
    fuel: 'Napęd',
    gross_weight_t: 'Masa, Waga',
  },
  classes: {
    truck: 'Ciężarówka, Ciężarowy, Samochód ciężarowy, Ciągnik siodłowy, Ciągnik samochodowy',
    bus: 'Autobus, Autobus miejski, Bus',
    coach: 'Autokar, Autobus turystyczny',
    van: 'Dostawczy, Samochód dostawczy, Furgon, Bus',
    car: 'Osobowy, Samochód osobowy',
    trailer: 'Przyczepa, Naczepa',
  },
  fuels: {
    diesel: 'Olej napędowy, ON, D',
    petrol: 'Benzyna, PB, PB95, P',
    electric: 'Elektryczny, Energia elektryczna, EE',
    hybrid: 'Hybryda, Hybrydowy',
    gas: 'Gaz, Gaz ziemny, P/LPG, P/CNG',
    hydrogen: 'Wodór, H',
  },
  hybrids: {
    diesel: 'D/EE, ON/EE',
    petrol: 'P/EE',
  },
  totals: 'Razem, Suma, Łącznie',
  months: `stycznia, lutego, marca, kwietnia, maja, czerwca, lipca, sierpnia, września, października, listopada,
      grudnia`,
};
