at-a12:
  basis: The A12 from Langkampfen to Zirl
  accuracy_m: 2000
  roads:
    - half_width_m: 500
      line: 47.5620 12.1350, 47.5400 12.1120, 47.5170 12.0830, 47.4980 12.0650, 47.4850 12.0300, 47.4770 11.9880, 47.4630 11.9450, 47.4480 11.9050, 47.4370 11.8720, 47.4170 11.8370, 47.4010 11.8020, 47.3840 11.7770, 47.3680 11.7380, 47.3550 11.7030, 47.3370 11.6830, 47.3200 11.6580, 47.3060 11.6250, 47.2970 11.5900, 47.2870 11.5560, 47.2760 11.5200, 47.2690 11.4830, 47.2640 11.4450, 47.2560 11.4200, 47.2520 11.3950, 47.2550 11.3650, 47.2620 11.3250, 47.2640 11.2850, 47.2660 11.2500, 47.2690 11.2250
at-a1:
  basis: The A1 from Enns-Steyr to the Haid junction
  accuracy_m: 2000
  roads:
    - half_width_m: 400
      line: 48.2020 14.4800, 48.2080 14.4450, 48.2150 14.4100, 48.2230 14.3780, 48.2270 14.3500, 48.2220 14.3200, 48.2160 14.2950, 48.2080 14.2700, 48.1950 14.2430
at-vienna:
  basis: Border of the state of Vienna
  accuracy_m: 1500
  areas: { dataset: regions, names: [Vienna] }
at-burgenland:
  basis: Border of the state of Burgenland
  accuracy_m: 2000
  areas: { dataset: regions, names: [Burgenland] }
