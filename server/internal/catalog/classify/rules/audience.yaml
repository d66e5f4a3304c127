# The keywords are model-labelled. docs/catalogue.md has the syntax.
# After changing a `taxonomy` list, run gentaxonomy.

# Products that are never suggested as gifts.
excluded:
  taxonomy: [772, 435, 3237, 491, 777, 600]
  keywords: >
    *vibrator* *dildo* sexspielzeug* erotik* gleitgel kondom* zigarette zigaretten zigarre zigarren
    zigarillo* pfeifentabak shishatabak sextoy* sex_toy sex_toys condom condoms cigarettes cigars vape vapes
    luftgewehr* luftpistole* schreckschuss* softair* munition pfefferspray airsoft air_rifle air_pistol ammunition
    pepper_spray

# Products that are always for ages 18 and up.
alcohol:
  taxonomy: [499676, 3577, 3735]
  interests: [wine, beer_spirits]
  # Drinks that name no colour. They count in every category, because gift sets contain them.
  keywords: >
    bier biere beer beers wein rotwein* weißwein* glühwein* sekt prosecco whisky whiskey gin rum wodka vodka
    *likör *schnaps
  exceptions: ginger_beer root_beer

# When the keywords of several bands match, the first band wins.
age_bands:
  - ages: { min: 0, max: 3 }
    taxonomy: [537, 182, 554]
    keywords: >
      babys babyspielzeug* babydecke* babybody* babyschlafsack* babyschuh* babymütze* babykleidung
      babybekleidung babymode babyausstattung babyartikel babybuch strampler* schnuller* *rassel beißring*
      greifling* spieluhr schmusetuch lätzchen krabbeldecke* spielbogen fühlbuch pappbilderbuch neugeborene*
      newborn babies baby_toy baby_toys baby_blanket baby_clothes baby_clothing baby_gift rattle teether pacifier
      windeltorte* baby_s
  - ages: { min: 3, max: 12 }
    taxonomy: [1253, 1249]
    keywords: >
      kinder* *spielzeug* spielwaren kuscheltier* plüschtier* stofftier* teddybär* *puppe puppen* *bausteine
      bauklötze bilderbuch bilderbücher vorlesebuch wimmelbuch erstleser* spielzelt spielküche laufrad
      playmobil duplo kids children childrens toy toys doll dolls teddy_bear picture_book knete schleich tonie
      tonies toniebox hörfigur* schultüte* einschulung train_set
    exceptions: >
      hundespielzeug* katzenspielzeug* tierspielzeug* kinderleicht* kindersicher* kinderwunsch* kinderwagen*
      kinderarbeit kindererziehung schneiderpuppe dog_toy dog_toys cat_toy cat_toys pet_toy pet_toys toys_games
      spielzeug_spiele spielzeuge_spiele
  - ages: { min: 6, max: 120 }
    taxonomy: [1239, 1279]
    keywords: >
      brettspiel* kartenspiel* gesellschaftsspiel* familienspiel* würfelspiel* *puzzle* schach schachspiel*
      board_game board_games card_game card_games jigsaw* chess
