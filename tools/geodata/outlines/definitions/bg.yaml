bg-sofia-small-ring:
  basis: Inside the boulevards Vasil Levski, Patriarh Evtimiy, Skobelev, Opalchenska and Slivnitsa
  accuracy_m: 1200
  rings:
    - 42.7050 23.313, 42.7050 23.324, 42.7025 23.334, 42.6965 23.336, 42.6925 23.334, 42.6880 23.328, 42.6890 23.318, 42.6885 23.312, 42.6940 23.309, 42.7000 23.311
bg-sofia-large-ring:
  basis: Inside the boulevards Slivnitsa, Sitnyakovo, Yavorov, Vaptsarov, Todorov, Geshov and Velichkov
  accuracy_m: 1400
  rings:
    - 42.710 23.302, 42.706 23.322, 42.703 23.340, 42.698 23.352, 42.686 23.353, 42.675 23.342, 42.666 23.325, 42.669 23.305, 42.679 23.297, 42.688 23.294, 42.699 23.297
